const PurchaseSection = () => null;

export default PurchaseSection;
