import { lightFormat, parse } from 'date-fns';
import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';
import { applyPickedDateTime } from '../../../app/src/helpers/dateTimeField.helper';
import type { DateTimeFieldProps } from '../../../app/src/types/device.types';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Covers `children` with a transparent `<input>`, which opens the browser's picker. */
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { mode, value, minimumDate, maximumDate } = props;
  const inputFormat = INPUT_FORMATS[mode];

  function formatLimit(limit: Date | undefined): string | undefined {
    return mode === 'date' && limit ? lightFormat(limit, inputFormat) : undefined;
  }

  return (
    <View style={props.style}>
      {props.children}
      <input
        type={mode}
        aria-label={props.accessibilityLabel}
        value={lightFormat(value, inputFormat)}
        min={formatLimit(minimumDate)}
        max={formatLimit(maximumDate)}
        style={inputStyle}
        onClick={event => event.currentTarget.showPicker()}
        onChange={({ target }) => {
          if (target.value) {
            props.onChange(applyPickedDateTime(parse(target.value, inputFormat, value), props));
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
