// The cells and columns that People and Arrivals share.
import { useNavigation } from '@react-navigation/native';
import { placeName } from '@tenant-housing/common/text/names';
import { Icon, Text, Touchable, useCall, useControlHeight } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

function CellButton(props) {
  const size = useControlHeight();
  return <Touchable {...props} style={[styles.button, { minHeight: size, minWidth: size }]} />;
}

function Link({ to, params, text, ...look }) {
  const navigation = useNavigation();
  return (
    <CellButton onPress={() => navigation.navigate(to, params)}>
      <Text {...look}>{text}</Text>
    </CellButton>
  );
}

export const PersonLink = ({ userId, name }) => (
  <Link to="Person" params={{ userId }} text={name} weight="semibold" />
);

export function PhoneCell({ phone, name }) {
  const call = useCall({ phone, name });
  return (
    Boolean(phone) && (
      <CellButton {...call}>
        <Text variant="secondary" color="link">
          {phone}
        </Text>
      </CellButton>
    )
  );
}

/** `select`, which is there only while stays are being picked, and the `details` of a row's `stay`, if it has one. */
export function useStayColumns(selection) {
  const { t, format } = useText();
  const ofStay =
    (cell) =>
    ({ stay }) =>
      stay && cell(stay);
  const day = (edge) => ({
    title: t(`portfolio.columns.${edge}`),
    sort: edge,
    flex: 10,
    cell: ofStay((stay) => <Text variant="secondary">{format.day(stay[edge])}</Text>),
  });
  const checkbox = (stay) => (
    <CellButton
      role="checkbox"
      aria-checked={selection.has(stay.id)}
      aria-label={`${stay.userName}, ${placeName(stay)}, ${format.period(stay.start, stay.end)}`}
      onPress={() => selection.toggle(stay.id)}
    >
      {selection.has(stay.id) ? (
        <Icon name="checkbox-marked" color="link" />
      ) : (
        <Icon name="checkbox-blank-outline" color="outline" />
      )}
    </CellButton>
  );
  return {
    select: selection.isOn ? [{ width: 32, cell: ofStay(checkbox) }] : [],
    details: [
      {
        title: t('portfolio.columns.room'),
        sort: 'room',
        flex: 13,
        cell: ofStay((stay) => (
          <Link to="Stay" params={{ stayId: stay.id }} text={placeName(stay)} color="link" weight="medium" />
        )),
      },
      day('start'),
      day('end'),
      {
        title: t('stays.project.title'),
        sort: 'project',
        flex: 11,
        cell: ofStay(({ project }) => (
          <Text variant="secondary" numberOfLines={2}>
            {project}
          </Text>
        )),
      },
    ],
  };
}

const styles = { button: { maxWidth: '100%', justifyContent: 'center', borderRadius: 6 } };
