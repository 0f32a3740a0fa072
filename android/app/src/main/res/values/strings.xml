<resources>
    <string name="app_name">Roundmate</string>
</resources>
