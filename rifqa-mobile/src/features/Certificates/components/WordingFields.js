import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/fields';
import { PillGroup } from '../../../components/forms/PillGroup';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';
import { Section } from '../../../components/layout/Section';
import { LANGUAGE_OPTIONS } from '../../../services/i18n';
import { listWordingPresets } from '../certificateText';

export function WordingFields({ form }) {
  const { t } = useTranslation();
  const { language, title, bodyMd } = useStore(form.store, (state) => state.values);
  const presets = listWordingPresets(language);
  const presetIndex = presets.findIndex(
    (preset) => preset.title === title && preset.bodyMd === bodyMd,
  );

  function applyPreset(preset) {
    form.setFieldValue('title', preset.title);
    form.setFieldValue('bodyMd', preset.bodyMd);
  }

  /** Translates a preset, and keeps wording that the user has edited. */
  function changeLanguage(newLanguage) {
    form.setFieldValue('language', newLanguage);
    if (presetIndex !== -1) applyPreset(listWordingPresets(newLanguage)[presetIndex]);
  }

  return (
    <Section title={t('certificates.wording')}>
      <SegmentedTabs options={LANGUAGE_OPTIONS} value={language} onChange={changeLanguage} />
      <PillGroup
        label={t('certificates.wording')}
        options={presets.map(({ name }, index) => ({
          value: index,
          label: t(`certificates.presets.${name}.label`),
        }))}
        value={presetIndex}
        onChange={(index) => applyPreset(presets[index])}
      />
      <TextField form={form} name="title" label={t('certificates.certificateTitle')} />
      <TextField form={form} name="bodyMd" kind="multiline" label={t('certificates.body')} />
      <TextField
        form={form}
        name="signatory"
        label={t('certificates.signatory')}
        placeholder={t('certificates.printed.signatory', { lng: language })}
      />
    </Section>
  );
}
