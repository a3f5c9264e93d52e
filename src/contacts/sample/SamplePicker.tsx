import { FlatList, View } from 'react-native';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';
import { ContactName } from '../book/ContactName';
import { ContactSearchField } from '../search/ContactSearchField';
import { NoMatchPanel } from '../search/NoMatchPanel';
import { useContactList } from '../book/contactListQuery';
import { useContactSearch } from '../search/useContactSearch';
import { SampleNotice } from './SampleNotice';

export function SamplePicker({
  onChoose,
}: {
  onChoose: (id: string | null) => void;
}) {
  const { data } = useContactList();
  const { field, shown, hasNamesake } = useContactSearch(data?.contacts);

  return (
    <Sheet title={t.contacts.sampleTitle} onClose={() => onChoose(null)}>
      <View className="h-screen shrink px-4">
        <SampleNotice />
        <ContactSearchField {...field} />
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
              <ContactName contact={item} hasNamesake={hasNamesake(item)} />
            </Tappable>
          )}
        />
      </View>
    </Sheet>
  );
}
