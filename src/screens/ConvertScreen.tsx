import { BatchEntryCard } from '@/batch';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ConvertForm, FirstFormatPanel, useSelectedCategory } from '@/convert';
import { SettingsButton } from '@/settings';
import { t } from '@/strings';
import type { TabScreenProps } from './routes';

export function ConvertScreen({ navigation }: TabScreenProps) {
  const category = useSelectedCategory();
  return (
    <ScreenFrame
      title={t.convert.title}
      subtitle={t.convert.subtitle}
      actions={
        <SettingsButton onPress={() => navigation.navigate('Settings')} />
      }
    >
      {category ? (
        <ConvertForm
          category={category}
          onAdd={(batch) =>
            navigation.navigate('BatchPreview', { target: category, batch })
          }
        >
          <BatchEntryCard
            categoryName={category.name}
            onPress={() =>
              navigation.navigate('BatchSelect', { target: category })
            }
          />
        </ConvertForm>
      ) : (
        <FirstFormatPanel
          onCreate={(example) =>
            navigation.navigate('CategoryEditor', { example })
          }
        />
      )}
    </ScreenFrame>
  );
}
