<?xml version="1.0" encoding="utf-8"?>
<!-- The gradient of assets/icon.svg. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:endColor="#0D2A1D" android:startColor="#1E5A40" />
</shape>
