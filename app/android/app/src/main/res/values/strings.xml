<resources xmlns:tools="http://schemas.android.com/tools" tools:locale="tr">
    <string name="app_name">Deneme Sonuçları</string>
</resources>
