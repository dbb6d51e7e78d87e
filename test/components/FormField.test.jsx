import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import FormField from '../../src/components/FormField';

describe('FormField', () => {
  it('announces an error once when it appears', () => {
    const { rerender } = render(<FormField label="Name" />);

    rerender(<FormField label="Name" error="Enter a name." />);
    rerender(<FormField label="Name" error="Enter a name." />);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Enter a name.'],
    ]);
  });
});
