import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GroupedRow } from '@/components/GroupedRow';
import { Remark } from '@/components/Remark';
import { SectionLabel } from '@/components/SectionLabel';
import { t } from '@/strings';
import { AI_MODES } from '../domain/settings';
import { useChangeSettings, useSettings } from '../hooks/useSettings';
import { AiModeRow } from './AiModeRow';
import { CloudKeyField } from './CloudKeyField';

interface Props {
  hasDeviceModel: boolean;
  cloudHost: string | null;
  /** Other features' settings, shown above the privacy note. */
  children: ReactNode;
}

export function SettingsForm({ hasDeviceModel, cloudHost, children }: Props) {
  const { aiMode } = useSettings();
  const changeSettings = useChangeSettings();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 pb-12"
    >
      <SectionLabel text={t.settings.aiExtraction} />
      <View role="radiogroup" aria-label={t.settings.aiExtraction}>
        {AI_MODES.map((mode, index) => (
          <GroupedRow
            key={mode}
            first={index === 0}
            last={index === AI_MODES.length - 1}
          >
            <AiModeRow
              mode={mode}
              selected={mode === aiMode}
              onSelect={() => changeSettings({ aiMode: mode })}
            />
          </GroupedRow>
        ))}
      </View>
      {aiMode !== 'off' && !hasDeviceModel && (
        <Remark
          icon="information-circle-outline"
          text={t.settings.noModel}
          className="px-1 pt-2"
        />
      )}
      {aiMode === 'cloud' && (
        <Remark
          icon="information-circle-outline"
          text={
            cloudHost ? t.settings.sendsTo(cloudHost) : t.settings.noEndpoint
          }
          className="px-1 pt-2"
        />
      )}
      <CloudKeyField />
      {children}
      <SectionLabel text={t.settings.privacy} />
      <Remark
        icon="shield-checkmark-outline"
        tone="inkSoft"
        text={t.settings.privacyNote}
        className="rounded-card border border-rule bg-well p-3.5"
      />
    </ScrollView>
  );
}
