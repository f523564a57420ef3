import { useDispatch, useSelector } from 'react-redux';
import { selectReadOnly } from '../../store/selectors';
import { MenuButton } from './ActionSheet';
import { ConfirmDialog } from './formDialogs';

/** A menu of changes that each ask first. One is `{label, icon, question, text, action}`. */
export function ConfirmMenu({ title, changes }) {
  const dispatch = useDispatch();
  const disabled = useSelector(selectReadOnly);
  const items = changes.map(({ label, icon, question, text, action }) => ({
    label,
    icon,
    disabled,
    dialog: (onClose) => (
      <ConfirmDialog
        title={question}
        text={text}
        submitLabel={label}
        onSubmit={() => dispatch(action)}
        onClose={onClose}
      />
    ),
  }));
  return <MenuButton label={`Menu for ${title}`} title={title} items={items} />;
}
