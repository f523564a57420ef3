// The picker library draws the same element, but loads all of react-native-web to do it.
export function Picker({
  accessibilityLabel,
  enabled,
  selectedValue,
  onValueChange,
  prompt,
  ...select
}) {
  return (
    <select
      aria-label={accessibilityLabel}
      disabled={!enabled}
      value={selectedValue}
      onChange={({ target }) => onValueChange(target.value)}
      {...select}
    />
  );
}

Picker.Item = function Item({ value, label }) {
  return <option value={value}>{label}</option>;
};
