import { AppText } from '@/components/AppText';
import { GroupedRow, type RowPlace } from '@/components/GroupedRow';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';
import { useConverter } from '../../converter';
import { excerpt } from '../../listWords';

export function LeftOutLine({ line, ...place }: RowPlace & { line: string }) {
  const { reread } = useConverter();
  return (
    <GroupedRow {...place}>
      <Tappable
        testID="left-out-line"
        aria-label={t.convert.bringIn(excerpt(line))}
        className="flex-row items-center gap-3 bg-well px-3.5 py-2"
        onPress={() =>
          reread(({ broughtIn }) => ({
            broughtIn: new Set(broughtIn).add(line),
          }))
        }
      >
        <Icon name="add-circle-outline" size={22} tone="brass" />
        <AppText variant="prose" tone="inkSoft" className="flex-1">
          {excerpt(line)}
        </AppText>
      </Tappable>
    </GroupedRow>
  );
}
