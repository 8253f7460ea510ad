import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';
import type { DateTimeFieldProps } from '../../../app/src/types/device.types';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Covers `children` with a transparent `<input>`, which opens the browser's picker. */
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { mode, value, maximumDate } = props;
  const inputFormat = INPUT_FORMATS[mode];

  return (
    <View>
      {props.children}
      <input
        type={mode}
        aria-label={props.accessibilityLabel}
        value={lightFormat(value, inputFormat)}

        max={maximumDate && lightFormat(maximumDate, inputFormat)}
        style={inputStyle}
        onClick={event => event.currentTarget.showPicker()}
        onChange={({ target }) => {
          if (target.value) {
            props.onChange(parse(target.value, inputFormat, value));
          }
        }}
      />
    </View>
  );
}

const inputStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};
