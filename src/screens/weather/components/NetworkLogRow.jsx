const NetworkLogRow = () => null;

export default NetworkLogRow;
