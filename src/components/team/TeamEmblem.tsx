import type { Team } from '@domain/schemas/team';
import { useFormats } from '@/i18n/formats';
import { StyleSheet, View } from 'react-native';
import { AppText, Cover } from '../common';

/** The first letter of its name over a drawn track. */
export function TeamEmblem({ team }: { team: Team }) {
  const [initial] = useFormats().name(team);
  return (
    <Cover motif="track" seed={team.id} shape="thumb">
      <View aria-hidden style={styles.centre}>
        <AppText variant="title" color="onInk">
          {initial}
        </AppText>
      </View>
    </Cover>
  );
}

const styles = StyleSheet.create({ centre: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
