const SCENARIO_QUERIES = {
  'Fresh install': 'scenario=fresh',
  Empty: 'scenario=empty',
  Sample: 'scenario=sample',
  'Sample with Pro': 'scenario=sample&pro=1',
  'Two years': 'scenario=large&pro=1',
  Crowded: 'scenario=crowded&pro=1',
};

const ScenarioPanel = () => (
  <fieldset>
    <legend>Replace the preview’s data</legend>
    {Object.entries(SCENARIO_QUERIES).map(([title, query]) => (
      <a key={title} href={`?${query}`}>
        {title}
      </a>
    ))}
  </fieldset>
);

export default ScenarioPanel;
