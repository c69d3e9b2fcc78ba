import { randomUUID } from 'expo-crypto';
import { StyleSheet } from 'react-native';
import { needsTeamName } from '@domain/entryForm';
import { headRange } from '@domain/form/participants';
import { takesParty } from '@domain/form/rules';
import { usePersonTexts } from '@/hooks/usePersonTexts';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { SPACE } from '@/theme';
import { MEMBER } from '@/types/draft';
import { runEarlier, setEntry, togglePerson } from '@/utils/form/edits';
import { entryPrefix } from '@/utils/form/problems';
import { choosablePeople, detailsOf } from '@/utils/form/shownForm';
import {
  AppText,
  ChipRow,
  ChoiceChip,
  FieldFrame,
  Grow,
  IconButton,
  Inline,
  PillButton,
  RowGroup,
  TextField,
} from '../common';
import type { EntrySectionProps } from './DistanceField';
import { FieldAnchor } from './FormFrame';

function RunningOrder({ form, entry }: Omit<EntrySectionProps, 'errors'>) {
  const { t } = useTexts();
  const { nameOf } = usePersonTexts();
  return (
    <FieldFrame label={t('form.runningOrder')}>
      <RowGroup>
        {entry.runners.map((person, leg) => (
          <Inline key={person.personId} gap="md">
            <AppText variant="figure">{leg + 1}</AppText>
            <Grow>
              <AppText>{nameOf(person)}</AppText>
            </Grow>
            <IconButton
              icon="arrow-up"
              label={t('form.runEarlier', { name: nameOf(person) })}
              disabled={leg === 0}
              onPress={() => form.edit(runEarlier(entry, leg))}
            />
          </Inline>
        ))}
      </RowGroup>
    </FieldFrame>
  );
}

/** The member and their companions, each chosen with a tap. For somebody who runs alone it is one quiet link. */
export function WhoRunsField({ form, entry, errors }: EntrySectionProps) {
  const { t } = useTexts();
  const format = useFormats();
  const { nameOf } = usePersonTexts();
  const { draft, setting } = form;
  const { rules, runners, drafted } = entry;
  if (!rules) return null;

  const prefix = entryPrefix(entry);
  const error = errors[`${prefix}participants`];
  const isParty = takesParty(rules);
  const [least, most] = headRange(rules);
  const personIds = choosablePeople(form, setting.known);
  const toggle = (personId: string) =>
    form.edit(togglePerson(entry, personId, !!setting.race?.allowsSeveralDistances));
  const addPerson = () => toggle(randomUUID());

  if (personIds.length === 1 && runners.length === 1 && !isParty && !error)
    return (
      <PillButton
        kind="quiet"
        size="small"
        icon="person-add"
        label={t('form.enterOthers')}
        onPress={addPerson}
        style={styles.link}
      />
    );
  return (
    <>
      <FieldAnchor path={`${prefix}participants`}>
        <FieldFrame
          label={t('form.whoRuns')}
          error={error}
          hint={
            isParty ? t('form.partyHint', { heads: format.range(String(least), String(most)) }) : undefined
          }
        >
          <ChipRow wrap>
            {personIds.map((id) => {
              const isChosen = runners.some(({ personId }) => personId === id);
              return (
                <ChoiceChip
                  key={id}
                  icon={isChosen ? 'checkmark' : undefined}
                  label={nameOf({ isMember: id === MEMBER, runner: detailsOf(draft, setting.known, id) })}
                  selected={isChosen}
                  onPress={() => toggle(id)}
                />
              );
            })}
            {runners.length < most && (
              <ChoiceChip icon="add" label={t('form.addRunner')} onPress={addPerson} />
            )}
          </ChipRow>
        </FieldFrame>
      </FieldAnchor>
      {isParty && runners.length > 1 && <RunningOrder form={form} entry={entry} />}
      {isParty && (
        <FieldAnchor path={`${prefix}teamName`}>
          <TextField
            label={t(needsTeamName(rules) ? 'form.teamName' : 'form.optionalTeamName')}
            error={errors[`${prefix}teamName`]}
            defaultValue={drafted.teamName}
            onChangeText={(teamName) => form.edit(setEntry(entry, { teamName }))}
          />
        </FieldAnchor>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginLeft: -SPACE.lg, marginVertical: -SPACE.md },
});
