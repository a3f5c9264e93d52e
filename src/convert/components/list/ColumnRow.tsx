import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Remark } from '@/components/Remark';
import { Tappable } from '@/components/Tappable';
import { NameChoice } from '@/extraction';
import { t } from '@/strings';
import { useConverter } from '../../converter';
import type { ColumnRole, ListColumn } from '../../domain/list/pastedList';
import { excerpt } from '../../listWords';

const ROLES = ['name', 'number', 'before', 'after', 'leftOut'] as const;

interface Props {
  column: ListColumn;
  position: number;
}

export function ColumnRow({ column, position }: Props) {
  const { id, heading, sample, year, role } = column;
  const { reread } = useConverter();
  const [isOpen, setOpen] = useState(false);
  const tone = role === 'leftOut' ? 'inkSoft' : 'brass';

  function choose(chosen: ColumnRole) {
    setOpen(false);
    if (chosen === role) return;
    reread(({ roles }) => ({ roles: new Map(roles).set(id, chosen) }));
  }

  return (
    <>
      <Tappable
        testID="column-row"
        aria-expanded={isOpen}
        className="flex-row flex-wrap items-center gap-x-2 gap-y-1 px-3.5 py-2"
        onPress={() => setOpen(!isOpen)}
      >
        <View className="grow basis-20 web:basis-[5rem]">
          <AppText variant="rowTitle">
            {heading ? excerpt(heading) : t.convert.unnamedColumn(position)}
          </AppText>
          <Remark
            text={year ? t.convert.asYear(sample, year) : excerpt(sample)}
          />
        </View>
        <View
          className={clsx(
            'max-w-full flex-row items-center gap-1 rounded-panel border px-2.5 py-1',
            role === 'leftOut'
              ? 'border-rule'
              : 'border-brassEdge bg-brassTint',
          )}
        >
          <AppText variant="control" tone={tone} className="shrink">
            {t.convert.roles[role]}
          </AppText>
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            size={14}
            tone={tone}
          />
        </View>
      </Tappable>
      {isOpen && (
        <View className="flex-row flex-wrap gap-x-2 px-3.5 pb-1.5">
          {ROLES.map((option) => (
            <NameChoice
              key={option}
              label={t.convert.roles[option]}
              isChosen={option === role}
              onPress={() => choose(option)}
            />
          ))}
        </View>
      )}
    </>
  );
}
