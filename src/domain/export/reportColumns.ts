import { formatBmi } from '../bmi';
import { clockTimeOf, dayOf, formatDay, type Day } from '../days';
import type {
  DailyTotals,
  GuideItem,
  Measurement,
  UnitSystem,
} from '../entities';
import { guideKindNames, statusOf } from '../guide';
import { formatNumber, formatTenths } from '../numbers';
import { foodNutrients, nutrients, type Nutrient } from '../nutrients';
import { formatHeight, formatWeight } from '../units';
import type { Column } from './htmlTables';
import type { RecordOf, UndatedKind } from './kinds';

export const NO_VALUE = '—';

export function figure<Row>(
  heading: string,
  cell: Column<Row>['cell'],
): Column<Row> {
  return { heading, cell, style: 'figure' };
}

function date<Row>(
  heading: string,
  day: (row: Row) => Day | null,
): Column<Row> {
  const cell = (row: Row): string | null => {
    const value = day(row);
    return value && formatDay(value);
  };
  return { heading, cell, style: 'short' };
}

function amountOf<Key extends string>({
  key,
  label,
  unit,
  decimals,
}: Nutrient<Key>): Column<Record<Key, number | null>> {
  // Half a page has no room for the whole word.
  const name = key === 'carbsG' ? 'Carbs' : label;
  const format = decimals === 0 ? formatNumber : formatTenths;
  return figure(`${name} (${unit})`, row => {
    const amount = row[key];
    return amount === null ? NO_VALUE : format(amount, decimals);
  });
}

export function weightColumns(units: UnitSystem): Column<Measurement>[] {
  return [
    date('Date', row => row.date),
    figure('Weight', row => formatWeight(row.weightKg, units)),
    figure('Height', ({ heightCm }) =>
      heightCm === null ? NO_VALUE : formatHeight(heightCm, units),
    ),
    figure('BMI', formatBmi),
  ];
}

export const weightNoteColumns: Column<Measurement>[] = [
  date('Date', row => row.date),
  { heading: 'Note', cell: row => row.note },
];

export const dailyTotalsColumns: Column<DailyTotals>[] = [
  date('Date', row => row.day),
  ...nutrients.map(amountOf),
];

export function guideColumns(now: number): Column<GuideItem>[] {
  return [
    date('Date', row => dayOf(row.at)),
    { heading: 'Time', cell: row => clockTimeOf(row.at), style: 'short' },
    { heading: 'Title', cell: row => row.title },
    { heading: 'Kind', cell: row => guideKindNames[row.kind], style: 'short' },
    { heading: 'Status', cell: row => statusOf(row, now), style: 'short' },
    { heading: 'Location', cell: row => row.location },
    { heading: 'Notes', cell: row => row.notes },
  ];
}

export const undatedTables: {
  [Kind in UndatedKind]: { title: string; columns: Column<RecordOf[Kind]>[] };
} = {
  programs: {
    title: 'Program',
    columns: [
      { heading: 'Name', cell: row => row.name },
      { heading: 'Role', cell: row => row.role },
      date('Start date', row => row.startDate),
      { heading: 'Surgeon', cell: row => row.surgeon },
    ],
  },
  surgeries: {
    title: 'Surgery',
    columns: [
      { heading: 'Type', cell: row => row.type },
      date('Date', row => row.date),
      { heading: 'Hospital', cell: row => row.hospital },
      { heading: 'Notes', cell: row => row.notes },
    ],
  },
  medications: {
    title: 'Medications',
    columns: [
      { heading: 'Name', cell: row => row.name },
      { heading: 'Dose', cell: row => row.dose },
      { heading: 'Schedule', cell: row => row.schedule },
      { heading: 'Active', cell: row => (row.active ? 'Yes' : 'No') },
    ],
  },
  contacts: {
    title: 'Contacts',
    columns: [
      { heading: 'Name', cell: row => row.name },
      { heading: 'Role', cell: row => row.role },
      { heading: 'Phone', cell: row => row.phone },
      { heading: 'Email', cell: row => row.email },
    ],
  },
  savedFoods: {
    title: 'Saved foods, per serving',
    columns: [
      { heading: 'Name', cell: row => row.name },
      { heading: 'Serving', cell: row => row.servingLabel },
      { heading: 'Barcode', cell: row => row.barcode },
      ...foodNutrients.map(amountOf),
    ],
  },
};
