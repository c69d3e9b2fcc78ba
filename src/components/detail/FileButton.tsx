import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { failureLine } from '@/i18n/failureTexts';
import { PillButton, useToasts, type IconName } from '../common';

interface FileButtonProps {
  icon: IconName;
  label: string;
  save: () => Promise<unknown>;
}

export function FileButton({ save, ...face }: FileButtonProps) {
  const toasts = useToasts();
  const { mutate, isPending } = useMutation({
    mutationFn: save,
    onError: (error) => toasts.fail(failureLine(error)),
  });
  return (
    <PillButton {...face} kind="secondary" busy={isPending} onPress={() => mutate()} style={styles.button} />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
