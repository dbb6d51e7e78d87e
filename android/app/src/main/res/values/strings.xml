<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Hourgrove</string>
    <string name="health_rationale_title">How Hourgrove uses health data</string>
    <string name="health_rationale_message">Hourgrove reads your activity, heart, sleep and body measurements to chart them beside your own logs.\n\nIt reads them only when you open a chart. It never changes them, saves them, adds them to a backup or uploads them.\n\nYou can take back access at any time in Health Connect.</string>
</resources>
