export * from './access.js';
export * from './address.js';
export * from './air.js';
export * from './connection.js';
export * from './ids.js';
export * from './limits.js';
export * from './presets.js';
export * from './refusal.js';
export * from './schedule.js';
export * from './temperature.js';
export * from './text.js';
export * from './time.js';

// By name, so that the app runs these files only when it needs them.
export { UNIT_FAULT_CODES, describeAlarm, isUrgent } from './alarms/catalogue.js';
export { groupAlarms } from './alarms/groups.js';
export { isActive } from './alarms/lifecycle.js';
export { alarmNews } from './alarms/news.js';
export { THRESHOLDS } from './alarms/thresholds.js';
export { advance, createSystem } from './engine/advance.js';
export { takeSample } from './engine/samples.js';
export { alarmReportPeriod, alarmReportView } from './history/alarm-report.js';
export { balancePeriod, balanceView } from './history/balance.js';
export { historyView } from './history/chart.js';
export { HISTORY_RANGES, historyPeriod } from './history/ranges.js';
export { runtimePeriod, runtimeView, zonesAskedFor } from './history/runtime.js';
export { CHECK_STORED } from './keeper/files.js';
export { FROST } from './keeper/frost-settings.js';
export { createUnitSession } from './keeper/session.js';
export { isCoolingMode } from './plan/wanted.js';
export {
  commandTopic,
  planRemoval,
  reportRequest,
  reportTopic,
  staleReason,
} from './protocol/command.js';
export { readReport } from './protocol/report.js';
export { remedyFor } from './remedies/index.js';
export {
  emailField,
  passwordChangeSchema,
  passwordSchema,
  profileSchema,
  registerSchema,
  signInSchema,
} from './schemas/account.js';
export {
  alertSettingsSchema,
  alertTestSchema,
  confirmEmailSchema,
  forgotPasswordSchema,
  passwordResetSchema,
  stopEmailSchema,
} from './schemas/alerts.js';
export { awaySchema, instantOfTime } from './schemas/away.js';
export { commandSchema, parseCommand, payloadSchemas } from './schemas/command.js';
export {
  choice,
  exactText,
  isRecord,
  parse,
  record,
  targetC,
  typedText,
} from './schemas/fields.js';
export {
  INVITATION_CODE_LENGTH,
  INVITATION_DAYS,
  MAX_PEOPLE,
  MAX_TOKENS,
  acceptSchema,
  invitationIn,
  invitationLink,
  invitationSchema,
  newTokenSchema,
  transferSchema,
} from './schemas/household.js';
export {
  SLOT_LIMIT_MESSAGE,
  coolTargetsSchema,
  scheduleCopySchema,
  scheduleSchema,
} from './schemas/schedule.js';
export {
  editedTarget,
  isOvernight,
  placeSlot,
  readTypedTarget,
  slotFormSchema,
  targetText,
  typedTarget,
} from './schemas/slot-form.js';
export {
  nameSchema,
  newPresetSchema,
  newSystemSchema,
  presetEditSchema,
  serialField,
  systemEditSchema,
} from './schemas/system.js';
export { settingsIn, shows } from './settings.js';
export {
  createEquipment,
  readEquipment,
  runEquipment,
  setAmbient,
  setEquipment,
  setFault,
  setFrost,
  setHeaterDead,
} from './simulator/equipment.js';
export { createSimulatedUnit } from './simulator/unit.js';
export { SOURCE_NAMES, activityView, describeActivity } from './views/activity.js';
export { alarmFacts, alarmView, newestFirst } from './views/alarm.js';
export { scheduleView } from './views/plan.js';
export { commandView, stateView } from './views/state.js';
