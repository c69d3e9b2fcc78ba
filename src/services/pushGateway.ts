import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { DEVICE_PLATFORMS, type TopicChoices } from '@domain/reminders';
import type { Notifier } from '@/types/notifier';
import { callApi } from './api';
import { readStored, writeStored } from './deviceStorage';
import { notifier } from './notifier';

const TOKEN_KEY = 'device/installId';
const platform = DEVICE_PLATFORMS.find((name) => name === Platform.OS) ?? 'web';

export interface PushGateway extends Notifier {
  /** Records this device as the member's. */
  register(token: string): Promise<void>;
  /** Saves the changed topics, and resolves to all of them. */
  setTopics(topics: Partial<TopicChoices>): Promise<TopicChoices>;
}

/** The version without a vendor: the backend keeps the tokens and topics, and the device does the notifying. */
export const pushGateway: PushGateway = {
  ...notifier,
  register: (token) => callApi('PUT', '/me/device-token', { body: { token, platform }, quiet: true }),
  setTopics: (topics) => callApi('PUT', '/me/topics', { body: topics, quiet: true }),
};

/** Only a vendor can issue a push token, so a random id of this install stands for the device. */
export function installToken(): string {
  const stored = readStored(TOKEN_KEY);
  if (typeof stored === 'string') return stored;
  const token = randomUUID();
  void writeStored(TOKEN_KEY, token);
  return token;
}
