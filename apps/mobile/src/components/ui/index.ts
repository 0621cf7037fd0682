export { Action, TapRow } from './actions';
export { Choice } from './choice';
export { ConfirmedAction } from './confirmed-action';
export { ThemedText, Hint } from './themed-text';
export { Field, FieldError } from './field';
export { GarmentGlyph } from './garment-glyph';
export { Icon } from './icon';
export { ItemPage } from './item-page';
export {
  BelowTheFold,
  Card,
  Column,
  Fact,
  fill,
  Overline,
  Row,
  RowsCard,
  Section,
  useCardWidth,
} from './layout';
export { FailureNotice, LoadingOrFailure, Notice, Spinner, Tag } from './notice';
export { ListPage, MoreAction, Page } from './page';
export { ask, Questions } from './questions';
export { TaskAction } from './task-action';
export { TimeField } from './time-field';
export { announce, Toasts } from './toasts';
export { CheckRow, SwitchLine } from './toggles';
export { useForm } from './use-form';
export { useLoaded } from './use-loaded';
export { useNow } from './use-now';
export { useReducedMotion } from './use-reduced-motion';
export { useSpoken } from './use-spoken';
export { useTask, type Task } from './use-task';
