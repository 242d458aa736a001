import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import ChipGroup from '@/components/ui/ChipGroup';
import ComposerBar from '@/components/ui/ComposerBar';
import FormTextField from '@/components/ui/FormTextField';
import RadiusSlider from '@/components/ui/RadiusSlider';
import SwitchRow from '@/components/ui/SwitchRow';
import TextField from '@/components/ui/TextField';
import { i18n } from '@/i18n';
import { palettes } from '@/theme/colors';

describe('TextField', () => {
  it('shows the counter in the error colour above characterLimit', () => {
    render(<TextField label="Title" value="Samba" characterLimit={4} />);

    expect(screen.getByText('5 / 4')).toHaveStyle({ color: palettes.light.error });
  });

  it('reveals a secure value on request', () => {
    render(<TextField label="Password" value="secret" isSecure />);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('FormTextField', () => {
  const resolver = zodResolver(z.object({ name: z.string().min(2, 'exampleTooShort') }));

  function NameForm() {
    const { control } = useForm({ resolver, mode: 'onChange', defaultValues: { name: '' } });
    return <FormTextField control={control} name="name" label="Name" />;
  }

  it('translates the message key of a zod issue', async () => {
    i18n.addResource('en', 'translation', 'validation.exampleTooShort', 'Too short');
    render(<NameForm />);

    fireEvent.changeText(screen.getByLabelText('Name'), 'A');

    expect(await screen.findByRole('alert')).toHaveTextContent('Too short');
  });
});

describe('ChipGroup', () => {
  const options = [
    { value: 'jazz', label: 'Jazz' },
    { value: 'rock', label: 'Rock' },
  ];

  it.each([
    ['Rock', ['jazz', 'rock']],
    ['Jazz', []],
  ])('toggles %s in a multiple selection', (name, expected) => {
    const onChange = jest.fn();
    render(<ChipGroup isMultiple options={options} values={['jazz']} onValuesChange={onChange} />);

    fireEvent.press(screen.getByRole('checkbox', { name }));

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

describe('SwitchRow', () => {
  it('toggles when the row is pressed', () => {
    const onChange = jest.fn();
    render(<SwitchRow title="Comments" value onChange={onChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Comments' }));

    expect(onChange).toHaveBeenCalledWith(false);
  });
});

describe('RadiusSlider', () => {
  function renderSlider() {
    const onChange = jest.fn();
    render(<RadiusSlider radiusKm={25} onChange={onChange} />);
    return { onChange, slider: screen.getByTestId('radius-slider') };
  }

  it('shows the dragged radius without committing it', () => {
    const { slider, onChange } = renderSlider();

    fireEvent(slider, 'valueChange', 10);

    expect(screen.getByText('10 km')).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });

  it('commits the radius on release', () => {
    const { slider, onChange } = renderSlider();

    fireEvent(slider, 'slidingComplete', 10);

    expect(onChange).toHaveBeenCalledWith(10);
  });

  it("commits a screen reader's increment", () => {
    const { onChange } = renderSlider();
    // fireEvent would also find a handler that never reaches the native view.
    const { onAccessibilityAction } = screen.getByRole('adjustable', { name: 'Radius' }).props;

    act(() => onAccessibilityAction({ nativeEvent: { actionName: 'increment' } }));

    expect(onChange).toHaveBeenCalledWith(30);
  });
});

describe('ComposerBar', () => {
  it.each([
    ['blank', '  '],
    ['above characterLimit', 'abcdef'],
  ])('disables Send when the text is %s', (_description, value) => {
    render(<ComposerBar label="Message" value={value} characterLimit={5} onSend={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});
