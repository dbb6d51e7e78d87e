const BackupSection = () => null;

export default BackupSection;
