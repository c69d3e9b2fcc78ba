import type { Team } from '@domain/schemas/team';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '@/i18n/formats';
import { CORNER, useAppTheme } from '@/theme';
import { AppText } from '../common';

const TONES = ['brand', 'info', 'success', 'warning'] as const;

/** The first letter of its name, in a colour that the team keeps in both languages. */
export function TeamEmblem({ team }: { team: Team }) {
  const [initial] = useFormats().name(team);
  const { text, tint } = useAppTheme().tones[TONES[team.name.charCodeAt(0) % TONES.length] ?? 'brand'];
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: tint }]}>
      <AppText variant="title" style={{ color: text }}>
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 64, height: 64, borderRadius: CORNER.pill, alignItems: 'center', justifyContent: 'center' },
});
