export default /* sql */ ``;
