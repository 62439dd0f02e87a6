import { lazy, type ReactElement, Suspense } from 'react';
import { View } from 'react-native';
import { useAccent } from '@/hooks/ui/accent';
import { colors } from '@/lib/theme';
import { bindField, type InputProps } from './bind-field';
import { FieldFrame } from './FieldFrame';
import { webKeys } from './web-keys';

const Slider = lazy(() => import('@react-native-community/slider'));

interface Props extends InputProps<number> {
  min?: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
}

function SliderBox({
  min = 0,
  max,
  step = 1,
  format = String,
  value,
  onChange,
  disabled,
  ...frame
}: Props): ReactElement {
  const accent = useAccent();
  const current = value ?? min;
  const moveBy = (steps: number) => (): void =>
    onChange(Math.min(max, Math.max(min, current + steps * step)));
  const keys = webKeys({
    ArrowRight: moveBy(1),
    ArrowUp: moveBy(1),
    ArrowLeft: moveBy(-1),
    ArrowDown: moveBy(-1),
    PageUp: moveBy(10),
    PageDown: moveBy(-10),
    Home: moveBy(-Infinity),
    End: moveBy(Infinity),
  });
  return (
    <FieldFrame {...frame} aside={format(current)}>
      <Suspense fallback={<View className="h-11" />}>
        <Slider
          aria-label={frame.label}
          // The native slider ignores `aria-label`.
          accessibilityLabel={frame.label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={current}
          aria-valuetext={format(current)}
          tabIndex={0}
          {...(!disabled && keys)}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={current}
          onValueChange={onChange}
          disabled={disabled}
          tapToSeek
          minimumTrackTintColor={accent.fill}
          maximumTrackTintColor={colors.edge}
          thumbTintColor={colors.ink}
          style={{ minHeight: 44, borderRadius: 12 }}
        />
      </Suspense>
    </FieldFrame>
  );
}

export const SliderField = bindField(SliderBox);
