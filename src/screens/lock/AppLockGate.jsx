const AppLockGate = ({ children }) => children;

export default AppLockGate;
