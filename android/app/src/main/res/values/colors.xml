<resources>
    <color name="background">#F3F5FA</color>
    <color name="accent">#3565D0</color>
    <color name="icon_background">#1C2238</color>
</resources>
