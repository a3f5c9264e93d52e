import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { ContactSummary } from '../domain/book/addressBook';
import { NumberEnding } from './NumberEnding';
import { nameToShow } from './nameToShow';

interface Props {
  contact: ContactSummary;
  hasNamesake: boolean;
}

export function ContactName({ contact, hasNamesake }: Props) {
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
      <AppText variant="rowTitle" className="max-w-full">
        {nameToShow(contact.displayName)}
      </AppText>
      {hasNamesake && <NumberEnding contactId={contact.id} />}
    </View>
  );
}
