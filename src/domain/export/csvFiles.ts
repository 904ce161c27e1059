import { formatRFC3339 } from 'date-fns/formatRFC3339';
import { bmiOf } from '../bmi';
import type { Nutrition, Settings } from '../entities';
import { statusOf } from '../guide';
import type { CsvFile } from './csv';
import type { RecordKind, RecordOf } from './kinds';

/** Local time with its offset, so that both the day and the instant survive. */
function isoInstant(instant: number | null): string | null {
  return instant === null
    ? null
    : formatRFC3339(instant, { fractionDigits: 3 });
}

const nutrition: CsvFile<Nutrition>['columns'] = {
  calories_kcal: row => row.calories,
  protein_g: row => row.proteinG,
  carbs_g: row => row.carbsG,
};

export const csvFiles: { [Kind in RecordKind]: CsvFile<RecordOf[Kind]> } = {
  measurements: {
    name: 'measurements.csv',
    columns: {
      date: row => row.date,
      weight_kg: row => row.weightKg,
      height_cm: row => row.heightCm,
      bmi: bmiOf,
      note: row => row.note,
      id: row => row.id,
    },
  },
  intakeEntries: {
    name: 'intake.csv',
    columns: {
      at: row => isoInstant(row.at),
      type: row => row.type,
      name: row => row.name,
      amount_ml: row => row.amountMl,
      servings: row => row.servings,
      ...nutrition,
      saved_food_id: row => row.savedFoodId,
      id: row => row.id,
    },
  },
  guideItems: {
    name: 'guide.csv',
    columns: {
      at: row => isoInstant(row.at),
      title: row => row.title,
      kind: row => row.kind,
      status: statusOf,
      location: row => row.location,
      notes: row => row.notes,
      reminder_on: row => row.reminderOn,
      lead_minutes: row => row.leadMinutes,
      id: row => row.id,
    },
  },
  savedFoods: {
    name: 'saved-foods.csv',
    columns: {
      name: row => row.name,
      barcode: row => row.barcode,
      serving_label: row => row.servingLabel,
      ...nutrition,
      id: row => row.id,
    },
  },
  programs: {
    name: 'programs.csv',
    columns: {
      name: row => row.name,
      role: row => row.role,
      start_date: row => row.startDate,
      surgeon: row => row.surgeon,
      id: row => row.id,
    },
  },
  contacts: {
    name: 'contacts.csv',
    columns: {
      name: row => row.name,
      role: row => row.role,
      phone: row => row.phone,
      email: row => row.email,
      id: row => row.id,
    },
  },
  medications: {
    name: 'medications.csv',
    columns: {
      name: row => row.name,
      dose: row => row.dose,
      schedule: row => row.schedule,
      active: row => row.active,
      id: row => row.id,
    },
  },
  surgeries: {
    name: 'surgeries.csv',
    columns: {
      type: row => row.type,
      date: row => row.date,
      hospital: row => row.hospital,
      notes: row => row.notes,
      id: row => row.id,
    },
  },
};

export const settingsFile: CsvFile<Settings> = {
  name: 'settings.csv',
  columns: {
    water_goal_ml: row => row.waterGoalMl,
    calorie_goal_kcal: row => row.calorieGoal,
    protein_goal_g: row => row.proteinGoalG,
    carb_goal_g: row => row.carbGoalG,
    height_cm: row => row.heightCm,
    units: row => row.units,
    theme: row => row.theme,
    accent: row => row.accent,
    home_order: row => row.homeOrder.join(' '),
    disclaimer_accepted_at: row => isoInstant(row.disclaimerAcceptedAt),
  },
};
