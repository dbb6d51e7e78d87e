#panel {
  width: 320px;
  max-height: min(844px, 96vh);
  overflow-y: auto;
  color: #14201a;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin-bottom: 10px;
  padding: 12px;
  border-radius: 16px;
  background: #faf8f3;
}
#panel legend {
  float: left;
  width: 100%;
  font-weight: 700;
}
#panel p,
#panel label {
  width: 100%;
}
#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
#panel a,
#panel button,
#panel select {
  padding: 4px 10px;
  border-radius: 10px;
  background: #e7e4db;
}
#panel select {
  width: 150px;
}
#panel :disabled {
  opacity: 0.4;
}
