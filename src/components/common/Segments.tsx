import { View } from 'react-native';
import { CORNER, SPACE, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({ label, options, value, onChange }: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, chosen && styles.thumb]}>
              <AppText variant="smallBold" color={chosen ? 'text' : 'textSecond'} centered>
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: CORNER.row, backgroundColor: colors.fill },
  segment: { flexGrow: 1, padding: SPACE.xs, borderRadius: CORNER.row },
  face: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.xs, borderRadius: CORNER.thumb },
  thumb: { backgroundColor: colors.thumb, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
}));
