import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { QueuedModal } from '../../src/components/ui/QueuedModal';

function LabelledModal({ label, children = null }) {
  return (
    <QueuedModal>
      <Text>{label}</Text>
      {children}
    </QueuedModal>
  );
}

function Siblings({ labels }) {
  return labels.map(label => <LabelledModal key={label} label={label} />);
}

function listPresentedLabels() {
  return screen.queryAllByText(/./).map(({ children }) => children[0]);
}

test('iOS presents only the first of two sibling modals', () => {
  render(<Siblings labels={['First', 'Second']} />);
  expect(listPresentedLabels()).toEqual(['First']);
});

test('a waiting modal is presented when its sibling closes', () => {
  render(<Siblings labels={['First', 'Second']} />);
  screen.rerender(<Siblings labels={['Second']} />);
  expect(listPresentedLabels()).toEqual(['Second']);
});

test('a nested modal is presented over its parent', () => {
  render(
    <LabelledModal label="Parent">
      <LabelledModal label="Child" />
    </LabelledModal>,
  );
  expect(listPresentedLabels()).toEqual(['Parent', 'Child']);
});

test('a modal of a covered screen blocks no other', () => {
  const navigation = { isFocused: () => false, addListener: jest.fn() };
  render(
    <>
      <NavigationContext value={navigation}>
        <LabelledModal label="Covered" />
      </NavigationContext>
      <LabelledModal label="Front" />
    </>,
  );
  expect(listPresentedLabels()).toEqual(['Front']);
});
