<resources>
    <color name="accent">#ce1141</color>
    <color name="window_background">#ffffff</color>
    <color name="bootsplash_background">#ce1141</color>
</resources>
