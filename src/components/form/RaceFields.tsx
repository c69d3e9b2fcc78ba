import type { FormSectionProps } from '@/hooks/useEntryForm';
import { AddressFields } from './AddressFields';
import { EntrySections } from './EntrySections';
import { RunnerSections } from './RunnerSections';

/** All that a race asks, for entering it and for changing an entry. */
export function RaceFields(props: FormSectionProps) {
  return (
    <>
      <EntrySections {...props} />
      <RunnerSections {...props} />
      {props.form.unmade.some(({ rules }) => rules?.asksAddress) && <AddressFields {...props} />}
    </>
  );
}
