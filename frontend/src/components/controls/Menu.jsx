import { View } from 'react-native';
import { Dialog } from '../dialogs/Dialog';
import { Icon } from '../Icon';
import { ListRow } from '../lists/ListRow';

/** A sheet of `options`: `{ value, label, icon?, tone?, detail? }`. Choosing one closes it. */
export function Menu({ visible, title, options, value, onChange, onClose }) {
  function choose(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Dialog visible={visible} title={title} onClose={onClose}>
      <View style={{ marginHorizontal: -12 }}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <ListRow
              key={String(option.value)}
              icon={option.icon}
              tone={option.tone}
              title={option.label}
              subtitle={option.detail}
              trailing={isChosen && <Icon name="check" color="link" />}
              aria-current={isChosen || undefined}
              accessibilityState={{ selected: isChosen }}
              chevron={false}
              onPress={() => choose(option)}
              style={{ minHeight: 48, borderRadius: 12 }}
            />
          );
        })}
      </View>
    </Dialog>
  );
}
