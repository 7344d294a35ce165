import { LIMITS } from '@tenant-housing/common/rules/limits';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useText } from '../../contexts/LanguageContext';
import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { TARGET } from '../../styles/layout';
import { Field } from '../forms/Field';
import { Icon } from '../Icon';
import { Row } from '../screen/Layout';
import { Text } from '../Text';
import { Touchable } from '../controls/Touchable';
import { Photo } from './Photo';
import { PickerProblem } from './PickerProblem';
import { usePhotoPicker } from './usePhotoPicker';

const TILE = 96;

function PhotoTile({ photo, number, onRemove }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  return (
    <Photo photo={photo} label={t('outbox.photos.numbered', { number })} style={styles.tile}>
      <Touchable aria-label={t('outbox.photos.remove', { number })} onPress={onRemove} style={styles.remove}>
        <View style={styles.removeMark}>
          <Icon name="close" size={16} color="onBrand" />
        </View>
      </Touchable>
    </Photo>
  );
}

function AddTile({ icon, label, onPress }) {
  const styles = useStyles(makeStyles);
  return (
    <Touchable onPress={onPress} style={styles.add}>
      <Icon name={icon} size={26} color="link" />
      <Text variant="pill" color="link" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Photo tiles that add from the camera or the library. `value` is a list, or with `single` one photo or null. */
export function PhotoField({
  value,
  onChange,
  onBusyChange,
  owner,
  single,
  max = single ? 1 : LIMITS.photos,
  ...field
}) {
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  const { t } = useText();
  const photos = [value ?? []].flat();
  const change = (next) => onChange(single ? (next[0] ?? null) : next);
  const picker = usePhotoPicker({
    owner,
    limit: max - photos.length,
    onPicked: (picked) => change([...photos, ...picked]),
  });
  useEffect(() => {
    if (!picker.isBusy) return undefined;
    onBusyChange?.(true);
    return () => onBusyChange?.(false);
  }, [picker.isBusy, onBusyChange]);
  const isEmptyProblem = field.problem && field.problem.code !== 'changed_meanwhile' && photos.length === 0;
  const showPhotos = (others) => (
    <Row wrap>
      {[others].flat().map((photo, index) => (
        <Photo
          key={photo}
          photo={photo}
          label={t('outbox.photos.numbered', { number: index + 1 })}
          style={styles.tile}
        />
      ))}
    </Row>
  );

  return (
    <Field {...field} showValue={showPhotos} error={isEmptyProblem ? t('outbox.photos.needed') : field.error}>
      <Row wrap align="stretch">
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo}
            photo={photo}
            number={index + 1}
            onRemove={() => change(photos.filter((other) => other !== photo))}
          />
        ))}
        {picker.isBusy && (
          <View style={styles.add}>
            <ActivityIndicator aria-label={t('outbox.photos.saving')} color={colors.link} />
          </View>
        )}
        {!picker.isBusy && photos.length < max && (
          <>
            <AddTile icon="camera-outline" label={t('outbox.photos.take')} onPress={picker.fromCamera} />
            <AddTile
              icon="image-multiple-outline"
              label={t('outbox.photos.choose')}
              onPress={picker.fromLibrary}
            />
          </>
        )}
      </Row>
      <PickerProblem picker={picker} />
    </Field>
  );
}

const makeStyles = ({ colors, radius }) => ({
  tile: { width: TILE, height: TILE, borderRadius: radius.control },
  add: {
    minWidth: TILE,
    minHeight: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 6,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  remove: { alignSelf: 'flex-end', width: TARGET, height: TARGET, alignItems: 'flex-end', padding: 5 },
  removeMark: { padding: 4, borderRadius: radius.round, backgroundColor: colors.hero },
});
