import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface Props {
  picture: IconName | ReactElement;
  title: string;
  body?: string;
  children?: ReactNode;
}

/** What a screen shows in place of its content: empty, loading or blocked. */
export function StatePanel({ picture, title, body, children }: Props) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center gap-2 px-7 py-6"
    >
      <View className="items-center pb-3">
        {typeof picture === 'string' ? <IconTile name={picture} /> : picture}
      </View>
      <AppText
        role="heading"
        aria-level={2}
        variant="headline"
        className="text-center"
      >
        {title}
      </AppText>
      {body && (
        <AppText variant="prose" tone="inkSoft" className="text-center">
          {body}
        </AppText>
      )}
      <View className="gap-2 pt-3">{children}</View>
    </ScrollView>
  );
}
