const ProGate = ({ children }) => children;

export default ProGate;
