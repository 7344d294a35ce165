import { ChipRow, Dense, Row, Stack } from '../../../components';
import { SelectChip } from '../../stays';
import { ScopeChips, Search } from '../components/Controls';
import { ResendToAll } from './ResendToAll';
import { useTableFits } from './Table';

/** What stands above People and Arrivals. `chips` are the list's own filters, and `children` go last. */
export function ListControls({ searchLabel, filters, onChange, selection, chips, children, ...list }) {
  const search = { label: searchLabel, filters, onChange };
  const scope = <ScopeChips {...{ filters, onChange }} />;
  const actions = (
    <>
      <SelectChip selection={selection} />
      <ResendToAll {...list} />
    </>
  );
  if (!useTableFits()) {
    return (
      <>
        <Search {...search} />
        <ChipRow>
          {chips}
          {scope}
          {actions}
        </ChipRow>
        {children}
      </>
    );
  }
  return (
    <Stack gap={8} style={styles.aboveTable}>
      <Dense height={36}>
        <Row wrap>
          <Search {...search} style={styles.search} />
          {scope}
          {actions}
        </Row>
      </Dense>
      <Dense>
        {chips && <Row wrap>{chips}</Row>}
        {children}
      </Dense>
    </Stack>
  );
}

const styles = {
  aboveTable: { paddingHorizontal: 20, paddingVertical: 10 },
  search: { flexGrow: 1, flexBasis: 160 },
};
