type PluralBase<Key> = Key extends `${infer Base}_other` ? Base : never;

/** The keys of Source, plus the "few" form that Serbian needs for each plural. */
export type SerbianTranslation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : SerbianTranslation<Source[Key]>;
} & Record<`${PluralBase<keyof Source>}_few`, string>;
