import { screen } from '@testing-library/react-native';
import { launchApp } from '../test-app';

describe('Home of a new account', () => {
  it('shows the empty state', async () => {
    await launchApp();
    expect(screen.getByText('No sessions yet — start your first')).toBeVisible();
  });

  it('shows a dash for the score', async () => {
    await launchApp();
    expect(screen.getByLabelText('No score yet')).toHaveTextContent(/^—/);
  });
});
