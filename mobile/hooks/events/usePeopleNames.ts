import { useTranslation } from 'react-i18next';

import { selectList } from '@/store/copies/selectors';
import { useAppSelector } from '@/store/hooks';
import { joinNames } from '@/utils/joinNames';

/** Gives "Léa, Tom and Anne" for their ids, or an empty text for nobody. */
export function usePeopleNames(): (relationIds: string[]) => string {
  const { t } = useTranslation();
  const relations = useAppSelector((state) => selectList(state, 'relations'));

  return (relationIds) => {
    const names = relationIds.flatMap((id) => relations?.find((one) => one.id === id)?.name ?? []);
    return joinNames(t, names);
  };
}
