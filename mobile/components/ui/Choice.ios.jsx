import { useState } from 'react';
import { usePalette } from '../../hooks/usePalette';
import { MainButton } from './buttons';
import { Picker } from './Picker';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

// An iPhone's picker is a wheel that reports each value it passes, so nothing is sent until Done.
export function Choice({ label, choices, value, disabled, onChange, children }) {
  const palette = usePalette();
  const [turned, setTurned] = useState(null);

  function finish() {
    setTurned(null);
    if (turned !== value) onChange(turned);
  }

  const done = (
    <MainButton small onPress={finish}>
      Done
    </MainButton>
  );
  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={value}
        disabled={disabled}
        onPress={() => setTurned(value ?? choices[0].value)}
      >
        {children}
      </Touchable>
      {turned === null ? null : (
        <Sheet title={label} onClose={() => setTurned(null)} action={done}>
          <Picker
            accessibilityLabel={`${label} wheel`}
            selectedValue={turned}
            onValueChange={setTurned}
            itemStyle={{ color: palette.text }}
          >
            {choices.map((choice) => (
              <Picker.Item key={choice.value} {...choice} />
            ))}
          </Picker>
        </Sheet>
      )}
    </>
  );
}
