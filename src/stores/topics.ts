import { DEFAULT_TOPICS, type TopicChoices } from '@domain/reminders';
import type { TopicKey } from '@domain/vocabulary';
import { callApi } from '@/services/api';
import { pushGateway } from '@/services/pushGateway';
import { isFlag } from '@/utils/shapes';
import { defineStore } from './defineStore';
import { inTurnForMember } from './memberWork';

interface Topics {
  saved: TopicChoices;
  /** Choices that the backend has not acknowledged yet. They count at once. */
  pending: Partial<TopicChoices>;
  hasFailed: boolean;
}

export const useTopics = defineStore<Topics>(
  { saved: DEFAULT_TOPICS, pending: {}, hasFailed: false },
  'member/topics',
  { saved: isFlag, pending: isFlag, hasFailed: isFlag },
);

export const isTopicOn = ({ saved, pending }: Topics, topic: TopicKey): boolean =>
  pending[topic] ?? saved[topic];

/** Sends the pending choices, or else asks for those that another device may have made. */
export const syncTopics = inTurnForMember(async (isStillIn) => {
  const sent = useTopics.getState().pending;
  const hasChanges = Object.keys(sent).length > 0;
  try {
    const saved = await (hasChanges
      ? pushGateway.setTopics(sent)
      : callApi('GET', '/me/topics', { quiet: true }));
    const unsent = Object.entries(useTopics.getState().pending).filter(
      ([topic, isOn]) => sent[topic as TopicKey] !== isOn,
    );
    useTopics.setState({ saved, pending: Object.fromEntries(unsent), hasFailed: false });
  } catch (error) {
    if (isStillIn()) useTopics.setState({ hasFailed: hasChanges });
    throw error;
  }
});

export function chooseTopic(topic: TopicKey, isOn: boolean): void {
  useTopics.setState(({ pending }) => ({ pending: { ...pending, [topic]: isOn } }));
  void syncTopics();
}
