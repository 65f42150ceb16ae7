import type { Tag } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { Chip } from '@/ui';

export const TagChip = observer(function TagChip({ tag }: { tag: Tag }): ReactNode {
  const { search } = useWorkspace();
  return (
    <Chip
      label={tag.name}
      dot={tag.color}
      selected={search.filters.tagIds.includes(tag.id)}
      onPress={() => search.toggleTag(tag.id)}
    />
  );
});
