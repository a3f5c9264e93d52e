import { FlatList, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';
import { ContactName } from '../book/components/ContactName';
import { ContactSearchField } from '../search/ContactSearchField';
import { NoMatchPanel } from '../search/NoMatchPanel';
import { useContactList } from '../book/hooks/useContactList';
import { useContactSearch } from '../search/useContactSearch';
import { SampleNotice } from './SampleNotice';

export function SamplePicker({
  onChoose,
}: {
  onChoose: (id: string | null) => void;
}) {
  const { data } = useContactList();
  const { typed, shown, namesakes } = useContactSearch(data?.contacts);

  return (
    <Sheet label={t.contacts.sampleTitle} onClose={() => onChoose(null)}>
      <View className="h-screen shrink px-4">
        <View className="flex-row items-center">
          <AppText
            role="heading"
            aria-level={2}
            variant="screenTitle"
            className="flex-1 px-1"
          >
            {t.contacts.sampleTitle}
          </AppText>
          <IconButton
            icon="close"
            label={t.common.close}
            onPress={() => onChoose(null)}
          />
        </View>
        <SampleNotice />
        <ContactSearchField typed={typed} />
        <FlatList
          data={shown}
          initialNumToRender={60}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={data && <NoMatchPanel />}
          renderItem={({ item }) => (
            <Tappable
              testID="contact-row"
              className="flex-row border-b border-rule px-1 py-3"
              onPress={() => onChoose(item.id)}
            >
              <ContactName
                contact={item}
                hasNamesake={namesakes.has(item.displayName)}
              />
            </Tappable>
          )}
        />
      </View>
    </Sheet>
  );
}
