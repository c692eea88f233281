<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/i18n/languages.ts by `npm run build:map`. -->
<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="es" />
    <locale android:name="tr" />
    <locale android:name="ja" />
    <locale android:name="id" />
    <locale android:name="it" />
    <locale android:name="el" />
</locale-config>
