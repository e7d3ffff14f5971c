<resources>
    <string name="app_name">Lamina</string>
</resources>
