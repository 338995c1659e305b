import { NavLink } from 'react-router';
import Icon from '../components/Icon.jsx';
import classes from './SidebarLink.module.css';

export default function SidebarLink({ to, label, icon, onClick, children }) {
  return (
    <NavLink to={to} className={classes.link} onClick={onClick}>
      <Icon path={icon} />
      <span className={classes.label}>{label}</span>
      {children}
    </NavLink>
  );
}
