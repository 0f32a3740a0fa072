<resources>
    <color name="accent">#ff7c9a</color>
    <color name="window_background">#131014</color>
</resources>
