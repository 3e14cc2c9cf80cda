import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { useAppStore } from '@/hooks/appContext';
import { formatHallGroup } from '@/i18n/checklistText';
import { GroupHeader } from '@/ui/GroupHeader';

export function HallHeader({ groupKey }: { groupKey: string }) {
  const { t } = useTranslation();
  const { title, circleCount, visitedCount } = useAppStore(
    'checklistView',
    useShallow(view => {
      const group = view.groups.get(groupKey);
      return {
        title: group ? formatHallGroup(t, group.area) : '',
        circleCount: group?.circleCount ?? 0,
        visitedCount: group?.visitedCount ?? 0,
      };
    }),
  );
  return (
    <GroupHeader
      title={title}
      detail={t('checklist.hallProgress', { visitedCount, circleCount })}
      isDetailEmphasized={visitedCount === circleCount}
    />
  );
}
