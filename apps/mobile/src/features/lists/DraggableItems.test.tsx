import { chapterReference, orderedItems } from '@notebook/model';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { observer } from 'mobx-react-lite';
import { openTestApp } from '@/testing/openTestApp';
import { DraggableItems } from './DraggableItems';
import { ItemsViewContext } from './ItemsView';
import { ListItems } from './ListItems';

jest.mock('expo-router', () => ({ router: {} }));
// With Reanimated loaded, a sheet's entrance looks for a real native view.
jest.mock('@/ui/overlays/useEntrance', () => ({ useEntrance: () => ({}) }));

it('draws the draggable list on a phone, and lets a screen reader move an item', async () => {
  const { workspace, render } = await openTestApp();
  const { id } = workspace.lists.create(
    'Psalms',
    [1, 2, 3].map((n) => chapterReference('PSA', n)),
  );
  const list = () => workspace.lists.find(id)!;
  const Items = observer(() => <ListItems list={list()} />);
  render(
    <ItemsViewContext value={DraggableItems}>
      <Items />
    </ItemsViewContext>,
  );
  expect(screen.getAllByTestId('drag-handle', { includeHiddenElements: true })).toHaveLength(3);

  fireEvent.press(screen.getByLabelText('Change Psalm 1 in this list'));
  expect(screen.queryByText('Move up')).toBeNull();
  fireEvent.press(screen.getByText('Move down'));
  await waitFor(() => screen.getByText('Psalm 1 is now 2 of 3'));
  expect(orderedItems(list()).map((item) => item.reference.chapter)).toEqual([2, 1, 3]);
  screen.unmount();
  await workspace.close();
});
