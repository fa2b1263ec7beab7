@import './theme.css';
@import './controls.css';
@import './console-pane.css';
@import './alarms/alarms.css';
@import './setup/setup.css';
@import './chat/chat.css';
@import './phones/phones.css';
