import { AppText } from '@/components/AppText';
import { askUser } from '@/components/dialog/dialogStore';
import { GroupedRow } from '@/components/GroupedRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';
import { formatName } from '../domain/formatName';
import { useChangeCategories, useTemplates } from '../hooks/useCategories';
import { templateToShow } from '../templateToShow';

/** The row in Settings that forgets edited and deleted templates. */
export function FormerTemplates() {
  const templates = useTemplates().former;
  const changeCategories = useChangeCategories();
  const isEmpty = templates.length === 0;

  async function confirmForget() {
    const confirmed = await askUser({
      title: t.settings.forgetTitle,
      body: t.settings.forgetBody,
      details: templates.map((template) => ({
        title: templateToShow(template),
        note: formatName(template, t.categories.sampleName),
      })),
      confirmLabel: t.settings.forgetConfirm,
      destructive: true,
    });
    if (confirmed)
      changeCategories((saved) => ({ ...saved, formerTemplates: [] }));
  }

  return (
    <>
      <SectionLabel text={t.settings.former} />
      <GroupedRow first last>
        <Tappable
          testID="forget-templates"
          disabled={isEmpty}
          className="px-4 py-3"
          onPress={confirmForget}
        >
          <AppText variant="rowTitle" tone={isEmpty ? 'inkMuted' : 'danger'}>
            {isEmpty
              ? t.settings.noFormer
              : t.settings.forget(templates.length)}
          </AppText>
          <AppText variant="note" tone="inkMuted">
            {t.settings.formerDetail}
          </AppText>
        </Tappable>
      </GroupedRow>
    </>
  );
}
