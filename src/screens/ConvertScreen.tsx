import { MAX_BATCH_SIZE } from '@/batch';
import { useCategories } from '@/categories';
import { ScreenFrame } from '@/components/ScreenFrame';
import {
  BatchCard,
  ConverterProvider,
  ConvertForm,
  FirstFormatPanel,
} from '@/convert';
import { SettingsButton } from '@/settings';
import { t } from '@/strings';
import type { ConvertScreenProps } from './routes';

export function ConvertScreen({ navigation, route }: ConvertScreenProps) {
  const { navigate } = navigation;
  const [firstCategory] = useCategories();
  return (
    <ScreenFrame
      title={t.convert.title}
      subtitle={t.convert.subtitle}
      actions={<SettingsButton onPress={() => navigate('Settings')} />}
    >
      {firstCategory ? (
        <ConverterProvider firstCategory={firstCategory}>
          <ConvertForm
            savedList={route.params?.savedList}
            onAdd={(target, batch) =>
              navigate('BatchPreview', { target, batch })
            }
            footer={
              <BatchCard
                limit={MAX_BATCH_SIZE}
                onOpen={(target) => navigate('BatchSelect', { target })}
              />
            }
          />
        </ConverterProvider>
      ) : (
        <FirstFormatPanel
          onCreate={(example) => navigate('CategoryEditor', { example })}
        />
      )}
    </ScreenFrame>
  );
}
