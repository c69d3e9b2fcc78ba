import { useRef, useState } from 'react';
import { readPostalCode, type Address } from '@domain/form/address';
import { JAPAN_REGIONS } from '@domain/prefectures';
import type { FormSectionProps } from '@/hooks/useEntryForm';
import { usePostalLookup } from '@/hooks/usePostalLookup';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { hasStatus } from '@/types/callError';
import { setAddress } from '@/utils/form/edits';
import { FieldFrame, LinkRow, RowGroup, Segments, Sheet, TextField, TitledSection } from '../common';
import { ChoiceField } from './ChoiceField';
import { FieldAnchor } from './FormFrame';

interface PrefectureFieldProps {
  code: number | null | undefined;
  error: string | undefined;
  onChange: (code: number) => void;
}

function PrefectureField({ code, error, onChange }: PrefectureFieldProps) {
  const { t, language } = useTexts();
  const format = useFormats();
  const [isChoosing, setChoosing] = useState(false);
  const label = t('form.address.prefecture');
  function choose(chosen: number) {
    setChoosing(false);
    onChange(chosen);
  }
  return (
    <FieldFrame label={label} error={error}>
      <RowGroup>
        <LinkRow
          label={code ? format.prefecture(code) : t('form.address.choosePrefecture')}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      <Sheet visible={isChoosing} title={label} onClose={() => setChoosing(false)}>
        {JAPAN_REGIONS.map((region) => (
          <ChoiceField
            key={region.key}
            label={region[language]}
            options={region.prefectureCodes.map((value) => ({ value, label: format.prefecture(value) }))}
            value={code ?? undefined}
            onChange={choose}
          />
        ))}
      </Sheet>
    </FieldFrame>
  );
}

export function AddressFields({ form, errors }: FormSectionProps) {
  const { t } = useTexts();
  const { address, setting } = form;
  const isAbroad = typeof address.country === 'string';
  const change = (typed: Partial<Address>) => form.edit(setAddress(typed));
  const lookup = usePostalLookup();
  const [lookupCount, setLookupCount] = useState(0);
  const isCityTyped = useRef(false);

  function typePostalCode(typed: string) {
    const postalCode = isAbroad ? null : readPostalCode(typed);
    change({ postalCode: typed });
    if (postalCode === readPostalCode(address.postalCode ?? '')) return;
    lookup.reset();
    isCityTyped.current = false;
    if (postalCode === null) return;
    lookup.mutate(postalCode, {
      onSuccess({ prefectureCode, city }) {
        // A slow reply must not replace what was typed meanwhile.
        if (isCityTyped.current) return change({ prefectureCode });
        change({ prefectureCode, city });
        setLookupCount((count) => count + 1);
      },
    });
  }
  function typeCity(city: string) {
    isCityTyped.current = true;
    change({ city });
  }

  const propsOf = (field: 'country' | 'postalCode' | 'city' | 'street') => ({
    label: t(`form.address.${isAbroad ? 'abroad' : 'japan'}.${field}`),
    error: errors[`address.${field}`],
    defaultValue: address[field] ?? undefined,
    autoCorrect: false,
  });
  const postalHint = !lookup.error ? 'lookup' : hasStatus(lookup.error, 404) ? 'unknownCode' : 'lookupFailed';
  // The saved address may come after the form is drawn, and a field reads its text only once.
  const saved = JSON.stringify(setting.known.profile?.address ?? null);

  return (
    <TitledSection key={saved} title={t('form.address.title')}>
      <Segments
        label={t('form.address.title')}
        options={(['japan', 'abroad'] as const).map((value) => ({
          value,
          label: t(`form.address.${value}.name`),
        }))}
        value={isAbroad ? 'abroad' : 'japan'}
        onChange={(where) => change({ country: where === 'abroad' ? (address.country ?? '') : null })}
      />
      {isAbroad && (
        <FieldAnchor path="address.country">
          <TextField
            {...propsOf('country')}
            autoComplete="country"
            onChangeText={(country) => change({ country })}
          />
        </FieldAnchor>
      )}
      <FieldAnchor path="address.postalCode">
        <TextField
          {...propsOf('postalCode')}
          hint={isAbroad ? undefined : t(`form.address.${postalHint}`)}
          autoComplete="postal-code"
          inputMode={isAbroad ? 'text' : 'numeric'}
          onChangeText={typePostalCode}
        />
      </FieldAnchor>
      {!isAbroad && (
        <FieldAnchor path="address.prefectureCode">
          <PrefectureField
            code={address.prefectureCode}
            error={errors['address.prefectureCode']}
            onChange={(prefectureCode) => change({ prefectureCode })}
          />
        </FieldAnchor>
      )}
      <FieldAnchor path="address.city">
        <TextField key={lookupCount} {...propsOf('city')} onChangeText={typeCity} />
      </FieldAnchor>
      <FieldAnchor path="address.street">
        <TextField
          {...propsOf('street')}
          autoComplete="street-address"
          onChangeText={(street) => change({ street })}
        />
      </FieldAnchor>
    </TitledSection>
  );
}
